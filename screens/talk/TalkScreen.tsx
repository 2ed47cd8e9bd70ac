import { Screen } from "@/components/layout/Screen";
import { TalkBoard } from "./TalkBoard";

export function TalkScreen() {
    return (
        <Screen>
            <TalkBoard boardKey="talk" />
        </Screen>
    );
}
