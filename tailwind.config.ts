import path from "node:path";
import type { Config } from "tailwindcss";
import { colors } from "./theme/colors";

export default {
    content: ["app", "screens", "components"].map((directory) => path.join(__dirname, directory, "**/*.{ts,tsx}")),
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        colors,
        fontSize: {
            largeTitle: ["34px", "41px"],
            title1: ["28px", "34px"],
            title2: ["22px", "28px"],
            title3: ["20px", "25px"],
            body: ["17px", "22px"],
            subhead: ["15px", "20px"],
            footnote: ["13px", "18px"],
        },
        extend: {
            borderRadius: { card: "12px", group: "16px", sheet: "20px" },
            maxWidth: { dialog: "400px", form: "640px" },
        },
    },
} satisfies Config;
