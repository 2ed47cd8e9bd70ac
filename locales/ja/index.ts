import { about } from "./about";
import { cardEditor } from "./cardEditor";
import { common } from "./common";
import { errors } from "./errors";
import { gallery } from "./gallery";
import { imageLibrary } from "./imageLibrary";
import { pageMenu } from "./pageMenu";
import { passcode } from "./passcode";
import { recordVoices } from "./recordVoices";
import { recorder } from "./recorder";
import { savedSteps } from "./savedSteps";
import { settings } from "./settings";
import { steps } from "./steps";
import { stepsEdit } from "./stepsEdit";
import { stepsFromPhotos } from "./stepsFromPhotos";
import { top } from "./top";

export const ja = {
    about,
    cardEditor,
    common,
    errors,
    gallery,
    imageLibrary,
    pageMenu,
    passcode,
    recordVoices,
    recorder,
    savedSteps,
    settings,
    steps,
    stepsEdit,
    stepsFromPhotos,
    top,
};
