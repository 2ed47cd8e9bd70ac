import type { en } from "../en";

export const recorder: typeof en.recorder = {
    record: "録音",
    stop: "停止",
    play: "再生",
    deleteVoice: "声を削除",
    noVoice: "{{maxSeconds}}秒まで録音できます",
    recording: "録音中 {{elapsed}} / {{limit}}",
    recorded: "録音済み",
    recordedWithDuration: "録音済み {{duration}}",
    soundOff: "サウンドがオフです。「せってい」でオンにしてください",
};
