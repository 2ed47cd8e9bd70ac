import path from "node:path";
import type { ExpoConfig } from "expo/config";

export default {
    name: "Ippo",
    slug: "ippo-preview",
    platforms: ["web"],
    web: { output: "single", favicon: path.join(__dirname, "../assets/generated/identity/icon.png") },
} satisfies ExpoConfig;
