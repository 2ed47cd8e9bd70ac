import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/text/AppText";
import { MAX_VOICE_SECONDS } from "@/constants/limits";
import { formatDuration } from "@/models/duration";

const UPDATE_INTERVAL_MS = 200;

/** Counts from the time that it mounts. */
export function RecordingTime() {
    const { t } = useTranslation();
    const [elapsedSeconds, setElapsedSeconds] = useState(0);

    useEffect(() => {
        const startTimeMs = performance.now();
        const timer = setInterval(
            () => setElapsedSeconds(Math.floor((performance.now() - startTimeMs) / 1000)),
            UPDATE_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, []);

    return (
        <AppText variant="headline" color="danger" style={{ fontVariant: ["tabular-nums"] }}>
            {t("recorder.recording", {
                elapsed: formatDuration(elapsedSeconds),
                limit: formatDuration(MAX_VOICE_SECONDS),
            })}
        </AppText>
    );
}
