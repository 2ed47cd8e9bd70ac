export const about = {
    title: "About",
    version: "Version {{version}}",
    privacy: "Privacy",
    noCollectionTitle: "Nothing leaves this device",
    noCollectionMessage:
        "Ippo has no account, advertising or analytics, and collects no data. Your cards, photos, videos and voices are stored only here. Only Help uses the internet, in your browser.",
    noBackupTitle: "There is no backup",
    noBackupMessage: "If this device is lost or Ippo is uninstalled, your cards are lost too.",
    credits: "Credits",
    picturesCredit:
        "Pictures by OpenMoji (openmoji.org), the open-source emoji and icon project. They and the pictures derived from them are licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).",
    fontCredit: "Card font by the M+ Fonts Project, under the SIL Open Font License 1.1.",
    iconsCredit: "Icons by Ionic, under the MIT License.",
    keywordsCredit: "Picture names and search words by Miles Johnson, from Unicode CLDR data, under the MIT License.",
};
