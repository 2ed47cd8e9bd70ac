export const recorder = {
    record: "Record",
    stop: "Stop",
    play: "Play",
    deleteVoice: "Delete voice",
    noVoice: "Record up to {{maxSeconds}} seconds",
    recording: "Recording, {{elapsed}} / {{limit}}",
    recorded: "Recorded",
    recordedWithDuration: "Recorded, {{duration}}",
    soundOff: "Sound is off. Turn it on in Settings",
};
