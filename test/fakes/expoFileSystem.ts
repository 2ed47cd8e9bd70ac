// An in-memory expo-file-system that fails where the native module does.

/** Maps a URI to the text of a file, or to null for a directory. A directory's URI ends in a slash. */
export const entries = new Map();

function getParentUri(uri) {
    return uri.replace(/[^/]+\/?$/, "");
}

function assertExists(uri) {
    if (!entries.has(uri)) throw new Error(`${uri} does not exist`);
}

class Entry {
    constructor(base, relativePath = "") {
        this.uri = (base.uri ?? base) + relativePath;
    }

    get exists() {
        return entries.has(this.uri);
    }

    delete() {
        assertExists(this.uri);
        [...entries.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => entries.delete(uri));
    }
}

export class Directory extends Entry {
    constructor(base, name) {
        super(base, name ? `${name}/` : "");
    }

    create({ idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
        entries.set(this.uri, null);
    }

    list() {
        return this.info().files.map((fileName) => new File(this, fileName));
    }

    info() {
        if (!this.exists) return { exists: false };
        const childUris = [...entries.keys()].filter((uri) => getParentUri(uri) === this.uri);
        return { exists: true, files: childUris.map((uri) => uri.slice(this.uri.length)) };
    }
}

export class File extends Entry {
    get parentDirectory() {
        return new Directory(getParentUri(this.uri));
    }

    get size() {
        return entries.get(this.uri).length;
    }

    async text() {
        assertExists(this.uri);
        return entries.get(this.uri);
    }

    write(text) {
        assertExists(getParentUri(this.uri));
        entries.set(this.uri, text);
    }

    async move(destination) {
        await new Promise(setImmediate);
        if (destination.exists) throw new Error(`${destination.uri} already exists`);
        destination.write(await this.text());
        this.delete();
    }
}

export const Paths = { document: new Directory("file:///documents/"), cache: new Directory("file:///cache/") };
