import * as z from "zod/mini";
import { findNameIssue } from "./name";

/** Validates a typed name. The message of a failure is a `NameIssue`, which the field translates. */
export function createNameSchema(maxLength: number, { isRequired }: { isRequired: boolean }) {
    return z.string().check(
        z.superRefine((name, context) => {
            const issue = findNameIssue(name, maxLength);
            if (issue === "tooLong" || (issue === "blank" && isRequired)) {
                context.addIssue({ code: "custom", message: issue });
            }
        }),
    );
}
