import { AppText } from "@/components/text/AppText";

/** A line of help above or below a list, aligned with the rows' content. */
export function ListHint({ text }: { text: string }) {
    return (
        <AppText variant="footnote" color="secondaryText" className="px-4 py-2">
            {text}
        </AppText>
    );
}
