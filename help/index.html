<!doctype html>
<!-- index.html and ja.html match line for line, so neither is reformatted. A b element quotes a label of the app. -->
<!-- prettier-ignore -->
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <title>Ippo help</title>
        <link rel="icon" href="images/icon.webp" />
        <link rel="stylesheet" href="style.css" />
    </head>
    <body>
        <header>
            <img src="images/icon.webp" alt="" width="64" height="64" />
            <a href="ja.html" hreflang="ja" lang="ja">日本語</a>
            <h1>Ippo help</h1>
            <p>Ippo turns picture cards and your own voice into steps that a child or an adult can follow alone. This guide is for the parent, teacher or carer who sets it up.</p>
        </header>

        <nav aria-label="Contents">
            <ul>
                <li><a href="#start">Get started</a></li>
                <li><a href="#follow">Follow steps</a></li>
                <li><a href="#build">Make your own steps</a></li>
                <li><a href="#cards">Make cards</a></li>
                <li><a href="#talk">Talk</a></li>
                <li><a href="#gallery">Gallery and pages</a></li>
                <li><a href="#settings">Settings</a></li>
                <li><a href="#locks">Lock and hand over</a></li>
                <li><a href="#problems">Problems and limits</a></li>
                <li><a href="#privacy">Privacy</a></li>
                <li><a href="#credits">Credits</a></li>
            </ul>
        </nav>

        <main>
            <section id="start">
                <h2>Get started</h2>
                <ol>
                    <li>On <b>Top</b>, tap <b>Steps</b>, then <b>Ready-made steps</b>.</li>
                    <li>Choose one of the seven routines, such as Wash hands. It opens, ready to follow.</li>
                    <li>The 60 starter cards have no voice yet. To add yours, tap the pencil, then <b>Record voices</b>.</li>
                </ol>
                <div class="screens">
                    <figure>
                        <img src="images/en/top.webp" alt="Three large buttons: Steps, Gallery and Help" />
                        <figcaption>Top</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/templates.webp" alt="A list of routines, each with the pictures of its steps" />
                        <figcaption>Ready-made steps</figcaption>
                    </figure>
                </div>
                <p>The toolbar at the bottom leads to <b>Top</b>, <b>Talk</b>, <b>Gallery</b>, <b>Create a card</b> and <b>Settings</b>. Everything except this page works without the internet.</p>
            </section>

            <section id="follow">
                <h2>Follow steps</h2>
                <p>The current step has a blue border. The bar at the top shows how far the learner has come.</p>
                <dl>
                    <dt>Listen</dt>
                    <dd>Tap a card to hear its voice. A video plays on the card, without its own sound.</dd>
                    <dt>Finish a step</dt>
                    <dd>Tap <b>Finished</b>, or swipe the current card to the right. The next step then speaks. A swipe on another card only makes it the current one.</dd>
                    <dt>Undo</dt>
                    <dd><b>Go back</b> takes back the last finished step.</dd>
                    <dt>Look closer</dt>
                    <dd>Hold a card, or tap the round button with the arrows. A video plays there with its sound. Tap anywhere to close it.</dd>
                    <dt>Ask for something</dt>
                    <dd><b>Say</b> opens the Talk cards, and <b>Back to steps</b> returns to the same step. Leaving by the toolbar starts the steps again.</dd>
                </dl>
                <div class="screens">
                    <figure>
                        <img src="images/en/close-up.webp" alt="One picture that fills a black screen" />
                        <figcaption>Close-up</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/say.webp" alt="Talk cards above the Back to steps button" />
                        <figcaption>Say</figcaption>
                    </figure>
                </div>

                <h3>Three layouts</h3>
                <p>If a list is too much at once, change <b>Steps layout</b> in <b>Settings</b>. The buttons and gestures stay the same, and the screen stays awake until the steps are done.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/steps-list.webp" alt="Numbered steps in a column, with the first one ticked" />
                        <figcaption>List</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/steps-now-and-next.webp" alt="The current step shown large, above a small next step" />
                        <figcaption>Now and next</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/steps-one-step-timer.webp" alt="One large card above a bar that shows the time left" />
                        <figcaption>One step, with a timer</figcaption>
                    </figure>
                </div>
                <p>On a tablet, or with the phone on its side, the list stands beside one large card.</p>
                <div class="screens">
                    <figure class="landscape">
                        <img src="images/en/steps-tablet.webp" alt="The list of steps at the left and the current card at the right" />
                        <figcaption>List on a tablet</figcaption>
                    </figure>
                </div>

                <h3>Timers</h3>
                <p>A card with a timer shows a bar that shrinks quietly. When the time is up, the step still waits for <b>Finished</b>.</p>

                <h3>All done and rewards</h3>
                <p><b>All done</b> shows once every step is finished, with any rewards that you have <a href="#rewards">added</a>. The one that the learner taps grows large and speaks. <b>Restart</b> begins again.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/all-done.webp" alt="All done, with three reward cards" />
                        <figcaption>Choosing a reward</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/reward-chosen.webp" alt="One large reward card above two small ones" />
                        <figcaption>The chosen reward</figcaption>
                    </figure>
                </div>
            </section>

            <section id="build">
                <h2>Make your own steps</h2>

                <h3>Saved steps</h3>
                <p>Tap <b>Saved steps</b> at the bottom of Steps, then a name to open it. <b>New</b> starts with no cards, and <b>Ready-made steps</b> adds a routine that you can change.</p>
                <p>The three dots beside a name offer <b>Rename</b>, <b>Duplicate</b>, <b>Cover and rewards</b> and <b>Delete</b>. You can also swipe a name to the left to rename or delete it. Deleting steps keeps their cards.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/saved-steps.webp" alt="A list of saved steps with their covers and card counts" />
                        <figcaption>Saved steps</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/edit-mode.webp" alt="Numbered steps above a list of cards to add" />
                        <figcaption>Editing steps</figcaption>
                    </figure>
                </div>

                <h3>Add and arrange cards</h3>
                <p>In Steps, tap the pencil at the top right. Each change is saved at once.</p>
                <dl>
                    <dt>Add</dt>
                    <dd>Tap a card in the card list, or drag it to its position among the steps. The tabs and the magnifying glass help you find it. <b>New card</b> makes one and adds it.</dd>
                    <dt>Move</dt>
                    <dd>Drag a step by its handle, or tap it and choose <b>Move up</b> or <b>Move down</b>.</dd>
                    <dt>Remove</dt>
                    <dd>Swipe a step to the left, or tap it and choose <b>Remove</b>.</dd>
                </dl>
                <p><b>Undo</b> takes back a change, and <b>Done</b> returns to the steps.</p>

                <h3>Steps from photos</h3>
                <ol>
                    <li>In <b>Saved steps</b>, tap <b>Steps from photos</b>.</li>
                    <li>Pick photos or videos in order with <b>Album</b>, or take them one after another with <b>Camera</b>.</li>
                    <li>Name and reorder them if you like, then tap <b>Save</b>. Each one becomes a card and a step.</li>
                </ol>

                <h3>Record all the voices</h3>
                <p><b>Record voices</b> goes through the cards that have no voice. It is under the pencil in Steps, and in Gallery’s page menu. Tap the red button, say the name, and tap it again: the voice is saved and the next card shows. <b>Record again</b> replaces the last voice, and <b>Skip</b> leaves a card silent.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/steps-from-photos.webp" alt="Four pictures in order, each with a name" />
                        <figcaption>Steps from photos</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/record-voices.webp" alt="One card above a red record button" />
                        <figcaption>Record voices</figcaption>
                    </figure>
                </div>

                <h3 id="rewards">Cover and rewards</h3>
                <p>Tap the pencil, then <b>Cover and rewards</b>. The cover is the picture in Saved steps, so a learner who does not read can pick a routine. <b>Add a reward</b> offers a card at the end, up to three in all.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/cover-and-rewards.webp" alt="A cover picture and three rewards" />
                        <figcaption>Cover and rewards</figcaption>
                    </figure>
                </div>
            </section>

            <section id="cards">
                <h2>Make cards</h2>
                <ol>
                    <li>Tap <b>Create a card</b>.</li>
                    <li>Choose what it shows: a photo or a video from <b>Album</b> or <b>Camera</b>, your own <b>Text</b> on a colour, or one of over 600 <b>Pictures</b>, which you can search. Without any, the card shows its name.</li>
                    <li>Enter a <b>Name</b>. The name in the other language is optional.</li>
                    <li>Under <b>Voice</b>, tap the red button to record, and again to stop. You can then play or delete the voice.</li>
                    <li>Tick the <b>Pages</b> that the card belongs on, and set a <b>Timer</b> of 10 seconds to 30 minutes if it needs one.</li>
                    <li>Tap <b>Save</b>. Nothing changes until you do.</li>
                </ol>
                <div class="screens">
                    <figure>
                        <img src="images/en/edit-card.webp" alt="A card with its picture, names, voice and pages" />
                        <figcaption>Editing a card</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/image-library.webp" alt="A search field, category tabs and pictures of food" />
                        <figcaption>Pictures</figcaption>
                    </figure>
                </div>
                <p>To change a card, double-tap it in <b>Gallery</b>. The change shows wherever the card is used. <b>Delete card</b>, at the end of the form, also takes it out of every page and all saved steps.</p>
            </section>

            <section id="talk">
                <h2>Talk</h2>
                <p>In <b>Talk</b>, the learner taps a card to say something in the voice that you recorded. Tap a tab or swipe sideways for another page. Talk remembers its page, and nothing can be changed there.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/talk.webp" alt="A grid of cards such as Yes, No and Help me" />
                        <figcaption>Talk</figcaption>
                    </figure>
                </div>
            </section>

            <section id="gallery">
                <h2>Gallery and pages</h2>
                <p><b>Gallery</b> holds every card, sorted into pages. Tap a card to hear it. The magnifying glass searches all pages, in both languages.</p>
                <p>The page menu, the three dots at the top right, has <b>Add page</b>, <b>Rename page</b> and <b>Delete page</b>. The last page cannot be deleted.</p>

                <h3>Arrange cards</h3>
                <p>Hold a card until it lifts, then drag it.</p>
                <dl>
                    <dt>Reorder</dt>
                    <dd>Drop it among the other cards.</dd>
                    <dt>Move</dt>
                    <dd>Drop it on the tab of another page.</dd>
                    <dt>Copy</dt>
                    <dd>Drop it on <b>Copy</b> and choose a page. Or drag across <b>Copy</b>, or hold that with a second finger, and drop the card on a tab. A copy is the same card, so an edit changes both.</dd>
                    <dt>Remove</dt>
                    <dd>Drop it on <b>Remove from page</b>. The card is not deleted: one that is on no page shows under <b>Unfiled</b>.</dd>
                </dl>
                <p>To do the same with taps alone, choose <b>Organise cards</b> in the page menu and tap a card. <b>Edit</b> is there too.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/gallery-drag.webp" alt="A lifted card, with Copy and Remove from page below it" />
                        <figcaption>Dragging a card</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/card-menu.webp" alt="A menu to edit, move, copy or remove a card" />
                        <figcaption>Organise cards</figcaption>
                    </figure>
                </div>
            </section>

            <section id="settings">
                <h2>Settings</h2>
                <dl>
                    <dt>Sound</dt>
                    <dd>When it is off, voices and videos are silent. When it is on, voices play even in the device’s silent mode.</dd>
                    <dt>Card name</dt>
                    <dd>Shows the name at the <b>Top</b> or the <b>Bottom</b> of a card, or keeps it <b>Hidden</b>.</dd>
                    <dt>Card language</dt>
                    <dd>English or Japanese names on cards. A card with only one name shows that one. Menus follow the language of the device.</dd>
                    <dt>Cards per row</dt>
                    <dd>From 2 to 6, in Gallery and Talk. Fewer cards are larger and easier to tap.</dd>
                    <dt>Steps layout</dt>
                    <dd><b>List</b>, <b>Now and next</b> or <b>One step</b>.</dd>
                    <dt>Long press</dt>
                    <dd>How long to hold a card. Choose <b>Long (1 s)</b> if close-ups open by accident.</dd>
                    <dt>Pages and Step names</dt>
                    <dd>Add, rename, reorder and delete pages and saved steps. Tap a name for its menu, or hold and drag it.</dd>
                    <dt>Reset database</dt>
                    <dd>Asks twice, then deletes your cards, photos, videos, voices, pages and saved steps, and brings back the starter cards. Settings and locks are kept. It cannot be undone.</dd>
                </dl>
                <div class="screens">
                    <figure>
                        <img src="images/en/settings.webp" alt="The list of settings" />
                        <figcaption>Settings</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/step-set-manager.webp" alt="Names of saved steps, each with a handle to drag" />
                        <figcaption>Step names</figcaption>
                    </figure>
                </div>

                <h3>VoiceOver and TalkBack</h3>
                <p>Buttons and cards have spoken names, also when card names are hidden. Whatever a swipe, a drag or a double tap does is in the screen reader’s actions too.</p>
            </section>

            <section id="locks">
                <h2>Lock and hand over</h2>
                <p>The three locks are in <b>Settings</b>. Following steps, opening saved steps and Talk always work.</p>
                <dl>
                    <dt>Lock card editing</dt>
                    <dd>Stops new cards, recording, and changes to cards and pages outside Settings.</dd>
                    <dt>Lock steps editing</dt>
                    <dd>Hides the pencil, and stops changes to saved steps outside Settings.</dd>
                    <dt>Lock Settings</dt>
                    <dd>Asks for a passcode of 4 digits before Settings or Help opens. Five wrong entries mean a wait of 60 seconds. <b>Change passcode</b> sets a new one.</dd>
                </dl>
                <p><b>Lock everything</b> turns on all three in one go.</p>
                <p class="notice">A forgotten passcode can only be cleared by reinstalling Ippo, which also erases every card. Write it down somewhere safe.</p>
                <div class="screens">
                    <figure>
                        <img src="images/en/lock-everything.webp" alt="A button that turns on all three locks" />
                        <figcaption>Lock everything</figcaption>
                    </figure>
                    <figure>
                        <img src="images/en/enter-passcode.webp" alt="Four boxes above a number pad" />
                        <figcaption>The passcode</figcaption>
                    </figure>
                </div>

                <h3>Keep the learner in Ippo</h3>
                <dl>
                    <dt>iPhone and iPad</dt>
                    <dd>In the device’s Settings, open Accessibility and turn on Guided Access. Then open Ippo and triple-click the side, top or Home button.</dd>
                    <dt>Android</dt>
                    <dd>In the device’s Settings, search for “pin” and turn on App pinning. Then open the recent apps, tap Ippo’s icon and choose Pin.</dd>
                </dl>
            </section>

            <section id="problems">
                <h2>Problems and limits</h2>
                <dl>
                    <dt>A card makes no sound</dt>
                    <dd>A crossed-out speaker means that it has no voice to play, so record one. Otherwise check <b>Sound</b> and the device’s volume.</dd>
                    <dt>The microphone, camera or album does not open</dt>
                    <dd>Tap <b>Open settings</b> in the message, and allow it for Ippo.</dd>
                    <dt>The pencil is missing, or Create a card is grey</dt>
                    <dd>A lock is on. Turn it off in <b>Settings</b>.</dd>
                    <dt>A card has disappeared</dt>
                    <dd>Search for it in <b>Gallery</b>, or look under <b>Unfiled</b>.</dd>
                    <dt>Ippo could not save</dt>
                    <dd>Free up space on the device, and leave Ippo open. It tries again with your next change.</dd>
                    <dt>Your cards could not be opened</dt>
                    <dd>Nothing was deleted. Tap <b>Try again</b>, or restart the device. Do not reset or reinstall Ippo, which would erase them.</dd>
                    <dt>Limits</dt>
                    <dd>A voice lasts up to 30 seconds, and a video up to 60. Steps hold up to 50 cards. Names and card text have up to 40 characters, and page names 30. Ippo keeps up to 2,000 cards, 100 pages and 200 saved steps, within 1.8 MB for all names and lists.</dd>
                </dl>
            </section>

            <section id="privacy">
                <h2>Privacy</h2>
                <p>Ippo has no account, advertising or analytics, and collects no data. Your cards, photos, videos and voices are stored only on your device. Only Help uses the internet, in your browser.</p>
                <p>The camera, the microphone and the photos that you pick are used only to make cards. Nothing leaves the device. To erase what you made, use <b>Reset database</b> or uninstall Ippo. This page has no scripts, cookies or tracking.</p>
                <p class="notice">There is no backup, and cards do not move to a new device. If this device is lost or Ippo is uninstalled, your cards are lost too.</p>
            </section>

            <section id="credits">
                <h2>Credits</h2>
                <dl>
                    <dt>Pictures</dt>
                    <dd>By <a href="https://openmoji.org">OpenMoji</a>, the open-source emoji and icon project, cropped and put on white. They and the starter pictures, which are drawn in their style, are licensed under <a href="https://creativecommons.org/licenses/by-sa/4.0/">CC BY-SA 4.0</a>.</dd>
                    <dt>Picture names and search words</dt>
                    <dd>Emojibase by Miles Johnson, from Unicode CLDR data, under the MIT License.</dd>
                    <dt>Card font</dt>
                    <dd>M PLUS Rounded 1c by the M+ Fonts Project, under the SIL Open Font License 1.1.</dd>
                    <dt>Icons</dt>
                    <dd>Ionicons by Ionic, under the MIT License.</dd>
                </dl>
            </section>
        </main>
    </body>
</html>
