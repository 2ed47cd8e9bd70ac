import type { en } from "../en";

export const about: typeof en.about = {
    title: "アプリ情報",
    version: "バージョン {{version}}",
    privacy: "プライバシー",
    noCollectionTitle: "データは端末の外に出ません",
    noCollectionMessage:
        "いっぽにはアカウント、広告、利用状況の分析がなく、データを収集しません。カード、写真、動画、音声はこの端末だけに保存されます。インターネットを使うのは、ブラウザで開くヘルプだけです。",
    noBackupTitle: "バックアップはありません",
    noBackupMessage: "端末をなくしたり、いっぽを削除したりすると、カードも失われます。",
    credits: "クレジット",
    picturesCredit:
        "イラストは、オープンソースの絵文字・アイコンプロジェクト OpenMoji（openmoji.org）によるものです。それをもとにしたイラストも含め、ライセンスは CC BY-SA 4.0（creativecommons.org/licenses/by-sa/4.0）です。",
    fontCredit: "カードのフォント。M+ Fonts Project 制作、SIL Open Font License 1.1。",
    iconsCredit: "アイコン。Ionic 制作、MIT License。",
    keywordsCredit: "イラストの名前と検索語。Unicode CLDR のデータをもとに Miles Johnson が制作、MIT License。",
};
