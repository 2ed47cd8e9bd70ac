const OPERATION_NAMES = {
    keyValueStore: ["getItem", "setItem"],
    fileStore: [
        "listFiles",
        "readText",
        "writeText",
        "importFile",
        "moveFile",
        "deleteFile",
        "deleteTemporaryFile",
        "clearCaches",
    ],
};

/**
 * Wraps the storage services of one launch. Before each operation, `selectFault({ name, args })` returns nothing, a
 * promise that delays the operation, or a fault:
 * - "reject": the operation rejects and has no effect.
 * - "rejectAfterEffect": the operation takes effect and rejects.
 * - "stop": the operation takes effect and the app stops.
 * - "stopDuringWrite": like "stop", but `writeText` writes only half of its text.
 */
export function createFaultInjector(device, initialSelectFault = () => undefined) {
    const operations = [];
    let selectFault = initialSelectFault;
    let isStopped = false;

    const waitForever = () => new Promise(() => {});

    async function runOperation(service, name, args) {
        if (isStopped) return waitForever();
        operations.push({ name, args });

        const fault = selectFault({ name, args });
        if (fault === "reject") throw new Error(`injected failure of ${name}`);
        if (fault instanceof Promise) await fault;
        if (fault === "stop" || fault === "stopDuringWrite") isStopped = true;

        const isTruncated = fault === "stopDuringWrite" && name === "writeText";
        const result = await service[name](...(isTruncated ? [args[0], truncateText(args[1])] : args));
        if (fault === "rejectAfterEffect") throw new Error(`injected failure after ${name}`);
        return isStopped ? waitForever() : result;
    }

    function wrapService(serviceName) {
        const service = device[serviceName];
        const entries = OPERATION_NAMES[serviceName].map((name) => [
            name,
            (...args) => runOperation(service, name, args),
        ]);
        return { ...service, ...Object.fromEntries(entries) };
    }

    return {
        services: { ...device, keyValueStore: wrapService("keyValueStore"), fileStore: wrapService("fileStore") },
        /** Returns "<name> <first argument>" for each operation since the previous call. */
        takeOperations: () => operations.splice(0).map(({ name, args }) => `${name} ${args[0]}`),
        injectFault: (nextSelectFault) => void (selectFault = nextSelectFault),
        clearFault: () => void (selectFault = () => undefined),
        stopApp: () => void (isStopped = true),
    };
}

export function truncateText(text) {
    return text.slice(0, text.length / 2);
}

/** Rejects each operation `operationName` whose first argument starts with `prefix`. */
export function rejectEvery(operationName, prefix = "") {
    return ({ name, args: [target = ""] }) =>
        name === operationName && target.startsWith(prefix) ? "reject" : undefined;
}

export function rejectOnce(operationName, prefix) {
    const selectFault = rejectEvery(operationName, prefix);
    let remainingCount = 1;
    return (operation) => (selectFault(operation) && remainingCount-- > 0 ? "reject" : undefined);
}

export function failAtIndex(operationIndex, fault) {
    let index = 0;
    return () => (index++ === operationIndex ? fault : undefined);
}

export function combineFaults(...selectors) {
    return (operation) => selectors.map((selectFault) => selectFault(operation)).find(Boolean);
}

/** Delays every `setItem` of `app` until the returned function is called. */
export function blockWrites(app) {
    let unblockWrites;
    const unblocked = new Promise((resolve) => (unblockWrites = resolve));
    app.injectFault(({ name }) => (name === "setItem" ? unblocked : undefined));
    return unblockWrites;
}
