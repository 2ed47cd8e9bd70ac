export const gallery = {
    edit: "Edit",
};
