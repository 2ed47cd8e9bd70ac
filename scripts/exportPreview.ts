import { runExpoExport } from "./expo/expoCli";
import { copyHelpToPreview, HELP_URL_PATH } from "./expo/helpPage";

copyHelpToPreview();
// The output directory is relative to the project root, dev/.
runExpoExport(["--platform", "web", "--output-dir", "../dist/preview", "dev"], HELP_URL_PATH);
