import { useStores } from "@/hooks/useStores";
import { UserError } from "@/models/userError";

export function useOpenHelp(): () => Promise<void> {
    const { services, reportError } = useStores();

    return async () => {
        try {
            if (!(await services.network.isOnline())) return reportError(new UserError("helpOffline"));
            await services.linking.openUrl(services.helpUrl);
        } catch (cause) {
            reportError(new UserError("helpOffline", { cause }));
        }
    };
}
