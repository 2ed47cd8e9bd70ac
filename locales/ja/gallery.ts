import type { en } from "../en";

export const gallery: typeof en.gallery = {
    edit: "編集",
};
