<!doctype html>
<!-- index.html and ja.html match line for line, so neither is reformatted. A b element quotes a label of the app. -->
<!-- prettier-ignore -->
<html lang="ja">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <title>いっぽの使い方</title>
        <link rel="icon" href="images/icon.webp" />
        <link rel="stylesheet" href="style.css" />
    </head>
    <body>
        <header>
            <img src="images/icon.webp" alt="" width="64" height="64" />
            <a href="index.html" hreflang="en" lang="en">English</a>
            <h1>いっぽの使い方</h1>
            <p>いっぽは、絵カードと身近な人の声で、子どもも大人もひとりで進められる「てじゅん」を作るアプリです。このページは、準備をする保護者、先生、支援者の方に向けた説明です。</p>
        </header>

        <nav aria-label="目次">
            <ul>
                <li><a href="#start">はじめに</a></li>
                <li><a href="#follow">てじゅんを進める</a></li>
                <li><a href="#build">てじゅんを作る</a></li>
                <li><a href="#cards">カードを作る</a></li>
                <li><a href="#talk">おはなし</a></li>
                <li><a href="#gallery">ギャラリーとページ</a></li>
                <li><a href="#settings">せってい</a></li>
                <li><a href="#locks">ロックして渡す</a></li>
                <li><a href="#problems">困ったときは</a></li>
                <li><a href="#privacy">プライバシー</a></li>
                <li><a href="#credits">クレジット</a></li>
            </ul>
        </nav>

        <main>
            <section id="start">
                <h2>はじめに</h2>
                <ol>
                    <li><b>トップ</b>で<b>てじゅん</b>、<b>テンプレート</b>の順にタップします。</li>
                    <li>「てあらい」など7つの中から選ぶと、すぐに始められます。</li>
                    <li>最初から入っている60枚のカードには、声がありません。えんぴつをタップし、<b>声を録音</b>で声を入れます。</li>
                </ol>
                <div class="screens">
                    <figure>
                        <img src="images/ja/top.webp" alt="てじゅん、ギャラリー、ヘルプの3つの大きなボタン" />
                        <figcaption>トップ</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/templates.webp" alt="ステップの絵が並んだてじゅんの一覧" />
                        <figcaption>テンプレート</figcaption>
                    </figure>
                </div>
                <p>画面の下のツールバーから、<b>トップ</b>、<b>おはなし</b>、<b>ギャラリー</b>、<b>つくる</b>、<b>せってい</b>に移動できます。このページ以外は、インターネットがなくても使えます。</p>
            </section>

            <section id="follow">
                <h2>てじゅんを進める</h2>
                <p>青い枠のカードが、いまのステップです。上のバーで、どこまで進んだかがわかります。</p>
                <dl>
                    <dt>声を聞く</dt>
                    <dd>カードをタップします。動画はカードの上で再生され、動画の音は出ません。</dd>
                    <dt>ステップを終える</dt>
                    <dd><b>できた</b>をタップするか、いまのカードを右へスワイプすると、次のステップの声が流れます。ほかのカードをスワイプしたときは、そのカードが選ばれるだけです。</dd>
                    <dt>ひとつ戻す</dt>
                    <dd>左下の<b>もどる</b>で、最後に終えたステップに戻ります。</dd>
                    <dt>大きく見る</dt>
                    <dd>カードを長押しするか、矢印の丸いボタンをタップします。動画は音つきで再生されます。どこかをタップすると閉じます。</dd>
                    <dt>途中で伝える</dt>
                    <dd><b>はなす</b>でおはなしのカードが開き、<b>てじゅんに もどる</b>で同じステップに戻れます。ツールバーでほかの画面へ移ると、てじゅんは最初に戻ります。</dd>
                </dl>
                <div class="screens">
                    <figure>
                        <img src="images/ja/close-up.webp" alt="黒い画面いっぱいに表示された1枚の絵" />
                        <figcaption>おおきく みる</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/say.webp" alt="おはなしのカードと、てじゅんに戻るボタン" />
                        <figcaption>はなす</figcaption>
                    </figure>
                </div>

                <h3>3つの表示</h3>
                <p>リストでは情報が多すぎるときは、<b>せってい</b>の<b>てじゅんの表示</b>を変えます。ボタンと操作はどれも同じです。てじゅんの途中で画面が自動で消えることはありません。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/steps-list.webp" alt="番号つきのステップが縦に並び、1番目にチェックがついた画面" />
                        <figcaption>リスト</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/steps-now-and-next.webp" alt="大きないまのカードと、小さな次のカード" />
                        <figcaption>いまとつぎ</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/steps-one-step-timer.webp" alt="大きなカード1枚と、残り時間のバー" />
                        <figcaption>ひとつずつ（タイマーつき）</figcaption>
                    </figure>
                </div>
                <p>タブレットや横向きの画面では、リストの横にカードが大きく表示されます。</p>
                <div class="screens">
                    <figure class="landscape">
                        <img src="images/ja/steps-tablet.webp" alt="左にステップのリスト、右にいまのカード" />
                        <figcaption>タブレットのリスト表示</figcaption>
                    </figure>
                </div>

                <h3>タイマー</h3>
                <p>タイマーをつけたカードには、静かに減っていくバーが表示されます。時間になっても、<b>できた</b>をタップするまで次へは進みません。</p>

                <h3>ぜんぶ できた・ごほうび</h3>
                <p>すべてのステップを終えると<b>ぜんぶ できた</b>と表示され、<a href="#rewards">追加したごほうび</a>が並びます。選んだカードは大きくなり、声が流れます。<b>もういちど</b>で最初から始めます。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/all-done.webp" alt="ぜんぶできたの表示と、3枚のごほうび" />
                        <figcaption>ごほうびを選ぶ</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/reward-chosen.webp" alt="大きなごほうび1枚と、小さな2枚" />
                        <figcaption>選んだごほうび</figcaption>
                    </figure>
                </div>
            </section>

            <section id="build">
                <h2>てじゅんを作る</h2>

                <h3>てじゅんリスト</h3>
                <p>てじゅんの画面の下にある<b>てじゅんリスト</b>をタップし、名前を選んで開きます。<b>新規作成</b>では空のてじゅんができます。<b>テンプレート</b>で追加したものも、自由に変えられます。</p>
                <p>名前の横の「…」には、<b>名前を変更</b>、<b>複製</b>、<b>表紙とごほうび</b>、<b>削除</b>があります。名前の変更と削除は、左へスワイプしてもできます。てじゅんを削除しても、カードは残ります。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/saved-steps.webp" alt="表紙とカードの枚数がついた一覧" />
                        <figcaption>てじゅんリスト</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/edit-mode.webp" alt="上に番号つきのステップ、下に追加できるカード" />
                        <figcaption>てじゅんの編集</figcaption>
                    </figure>
                </div>

                <h3>カードを並べる</h3>
                <p>てじゅんの画面で、右上のえんぴつをタップします。変更はすぐに保存されます。</p>
                <dl>
                    <dt>追加する</dt>
                    <dd>一覧のカードをタップするか、入れたい位置へドラッグします。カードはタブや虫めがねで探せます。<b>新しいカード</b>なら、その場で作って追加できます。</dd>
                    <dt>順番を変える</dt>
                    <dd>ステップのつまみをドラッグするか、タップして<b>上へ移動</b>か<b>下へ移動</b>を選びます。</dd>
                    <dt>外す</dt>
                    <dd>ステップを左へスワイプするか、タップして<b>外す</b>を選びます。</dd>
                </dl>
                <p><b>元に戻す</b>で変更をひとつ取り消し、<b>完了</b>でてじゅんの画面に戻ります。</p>

                <h3>写真からてじゅんを作る</h3>
                <ol>
                    <li><b>てじゅんリスト</b>で<b>写真からてじゅんを作る</b>をタップします。</li>
                    <li><b>アルバム</b>で写真や動画を順番に選ぶか、<b>カメラ</b>で続けて撮影します。</li>
                    <li>必要なら名前や順番を整えて、<b>保存</b>をタップします。1枚ずつカードになり、てじゅんに並びます。</li>
                </ol>

                <h3>声をまとめて録音する</h3>
                <p>てじゅんの編集画面の<b>声を録音</b>か、ギャラリーのページのメニューの<b>声をまとめて録音</b>を選ぶと、声のないカードが順に表示されます。赤いボタンをタップして名前を話し、もう一度タップすると、声が保存されて次のカードに進みます。<b>録音し直す</b>で直前の声を録り直し、<b>スキップ</b>でそのカードをとばします。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/steps-from-photos.webp" alt="名前をつけて順番に並べた4枚の絵" />
                        <figcaption>写真から作る</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/record-voices.webp" alt="1枚のカードと、赤い録音ボタン" />
                        <figcaption>声をまとめて録音</figcaption>
                    </figure>
                </div>

                <h3 id="rewards">表紙とごほうび</h3>
                <p>えんぴつ、<b>表紙とごほうび</b>の順にタップします。表紙は一覧に出る絵で、文字を読まなくてもてじゅんを選べます。<b>ごほうびを追加</b>で、最後に選べるカードを3枚まで用意できます。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/cover-and-rewards.webp" alt="表紙の絵と、3枚のごほうび" />
                        <figcaption>表紙とごほうび</figcaption>
                    </figure>
                </div>
            </section>

            <section id="cards">
                <h2>カードを作る</h2>
                <ol>
                    <li><b>つくる</b>をタップします。</li>
                    <li><b>アルバム</b>や<b>カメラ</b>の写真・動画、背景の色を選べる<b>文字</b>、600点以上から検索できる<b>イラスト</b>のどれかを選びます。選ばないときは、名前が表示されます。</li>
                    <li><b>名前</b>を入力します。もう一方の言語の名前は、なくてもかまいません。</li>
                    <li><b>声</b>の赤いボタンで録音を始め、もう一度タップして止めます。録音した声は、再生も削除もできます。</li>
                    <li>カードを入れる<b>ページ</b>を選びます。必要なら、10秒から30分の<b>タイマー</b>をつけます。</li>
                    <li><b>保存</b>をタップします。保存するまでは、何も変わりません。</li>
                </ol>
                <div class="screens">
                    <figure>
                        <img src="images/ja/edit-card.webp" alt="カードの絵、名前、声、ページの入力欄" />
                        <figcaption>カードを編集</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/image-library.webp" alt="検索欄、分類のタブ、食べ物のイラスト" />
                        <figcaption>イラスト</figcaption>
                    </figure>
                </div>
                <p>カードを直すには、<b>ギャラリー</b>でダブルタップします。変更は、そのカードを使っているすべての場所に反映されます。いちばん下の<b>カードを削除</b>を使うと、すべてのページとてじゅんからもなくなります。</p>
            </section>

            <section id="talk">
                <h2>おはなし</h2>
                <p><b>おはなし</b>では、カードをタップして、録音した声で気持ちを伝えます。ページは、タブのタップか左右のスワイプで切り替えます。次に開いたときも同じページが表示されます。この画面でカードが変更されることはありません。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/talk.webp" alt="はい、いいえ、てつだって などのカード" />
                        <figcaption>おはなし</figcaption>
                    </figure>
                </div>
            </section>

            <section id="gallery">
                <h2>ギャラリーとページ</h2>
                <p><b>ギャラリー</b>には、すべてのカードがページごとに入っています。タップすると声が流れます。虫めがねでは、すべてのページを日本語でも英語でも検索できます。</p>
                <p>右上の「…」がページのメニューで、<b>ページを追加</b>、<b>ページ名を変更</b>、<b>ページを削除</b>があります。最後の1ページは削除できません。</p>

                <h3>カードを整理する</h3>
                <p>カードを長押しし、浮き上がったらドラッグします。</p>
                <dl>
                    <dt>並べ替える</dt>
                    <dd>置きたい位置で指を離します。</dd>
                    <dt>移動する</dt>
                    <dd>別のページのタブの上で離します。</dd>
                    <dt>コピーする</dt>
                    <dd><b>コピー</b>の上で離して、ページを選びます。<b>コピー</b>の上を通るか、別の指で押さえながら、タブの上で離してもコピーできます。コピーは同じカードなので、編集すると両方が変わります。</dd>
                    <dt>外す</dt>
                    <dd><b>ページから外す</b>の上で離します。カードは削除されません。どのページにもないカードは<b>未分類</b>に入ります。</dd>
                </dl>
                <p>タップだけで整理するには、ページのメニューで<b>カードを整理</b>を選び、カードをタップします。<b>編集</b>もここから開けます。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/gallery-drag.webp" alt="浮き上がったカードと、コピーとごみ箱の枠" />
                        <figcaption>カードをドラッグ</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/card-menu.webp" alt="カードの編集、移動、コピーなどのメニュー" />
                        <figcaption>カードを整理</figcaption>
                    </figure>
                </div>
            </section>

            <section id="settings">
                <h2>せってい</h2>
                <dl>
                    <dt>サウンド</dt>
                    <dd>オフにすると、声も動画の音も出ません。オンのときは、端末がマナーモードでも声が流れます。</dd>
                    <dt>カード名の位置</dt>
                    <dd><b>上</b>、<b>下</b>、<b>表示しない</b>から選びます。</dd>
                    <dt>カードの言語</dt>
                    <dd>カード名を日本語か英語にします。名前がひとつだけのカードは、その名前を表示します。メニューは端末の言語で表示されます。</dd>
                    <dt>1行のカード数</dt>
                    <dd>ギャラリーとおはなしの1行を、2〜6枚にします。少ないほどカードが大きくなり、押しやすくなります。</dd>
                    <dt>てじゅんの表示</dt>
                    <dd><b>リスト</b>、<b>いまとつぎ</b>、<b>ひとつずつ</b>から選びます。</dd>
                    <dt>長押しの時間</dt>
                    <dd>意図せずカードが拡大されるときは、<b>長い（1秒）</b>を選びます。</dd>
                    <dt>ページ・てじゅんの名前</dt>
                    <dd>ページやてじゅんの追加、名前の変更、並べ替え、削除をします。名前をタップするとメニューが開き、長押しするとドラッグできます。</dd>
                    <dt>データベースを初期化</dt>
                    <dd>2回の確認のあと、作成したカード、写真、動画、音声、ページ、てじゅんを削除し、初期カードに戻します。設定とロックは残ります。元に戻すことはできません。</dd>
                </dl>
                <div class="screens">
                    <figure>
                        <img src="images/ja/settings.webp" alt="設定項目の一覧" />
                        <figcaption>せってい</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/step-set-manager.webp" alt="ドラッグ用のつまみがついた名前の一覧" />
                        <figcaption>てじゅんの名前</figcaption>
                    </figure>
                </div>

                <h3>VoiceOverとTalkBack</h3>
                <p>ボタンとカードには読み上げ用の名前があり、カード名を表示しない設定でも使われます。スワイプ、ドラッグ、ダブルタップの操作は、スクリーンリーダーのアクションからも選べます。</p>
            </section>

            <section id="locks">
                <h2>ロックして渡す</h2>
                <p><b>せってい</b>に3つのロックがあります。ロック中も、てじゅんを選んで進めることと、おはなしは使えます。</p>
                <dl>
                    <dt>カード編集をロック</dt>
                    <dd>カードの作成と録音、設定画面以外でのカードやページの変更を止めます。</dd>
                    <dt>てじゅん編集をロック</dt>
                    <dd>えんぴつを隠し、設定画面以外でのてじゅんの変更を止めます。</dd>
                    <dt>設定をロック</dt>
                    <dd>設定とヘルプを開く前に、4桁のパスコードを求めます。5回まちがえると、60秒間入力できません。番号は<b>パスコードを変更</b>で変えられます。</dd>
                </dl>
                <p><b>すべてロック</b>を使うと、3つをまとめてオンにできます。</p>
                <p class="notice">パスコードを忘れると、再インストールでしか解除できません。その場合、カードもすべて消えます。安全な場所に控えておいてください。</p>
                <div class="screens">
                    <figure>
                        <img src="images/ja/lock-everything.webp" alt="3つのロックをオンにするボタン" />
                        <figcaption>すべてロック</figcaption>
                    </figure>
                    <figure>
                        <img src="images/ja/enter-passcode.webp" alt="4つの入力枠と数字キー" />
                        <figcaption>パスコード</figcaption>
                    </figure>
                </div>

                <h3>いっぽだけを使えるようにする</h3>
                <dl>
                    <dt>iPhone・iPad</dt>
                    <dd>端末の「設定」の「アクセシビリティ」で「アクセスガイド」をオンにします。いっぽを開き、サイドボタン、トップボタン、またはホームボタンをトリプルクリックします。</dd>
                    <dt>Android</dt>
                    <dd>端末の「設定」で「固定」を検索し、「アプリ固定」をオンにします。最近使ったアプリの画面でいっぽのアイコンをタップし、「固定」を選びます。</dd>
                </dl>
            </section>

            <section id="problems">
                <h2>困ったときは</h2>
                <dl>
                    <dt>カードの声が出ない</dt>
                    <dd>消音マークのあるカードには、再生できる声がありません。声を録音してください。マークがないときは、<b>サウンド</b>と端末の音量を確認します。</dd>
                    <dt>マイク、カメラ、アルバムが使えない</dt>
                    <dd>メッセージの<b>設定を開く</b>をタップし、いっぽに許可します。</dd>
                    <dt>えんぴつがない、「つくる」が灰色になっている</dt>
                    <dd>ロックがオンです。<b>せってい</b>でオフにします。</dd>
                    <dt>カードが見つからない</dt>
                    <dd><b>ギャラリー</b>で検索するか、<b>未分類</b>を見てください。</dd>
                    <dt>「保存できませんでした」と表示された</dt>
                    <dd>いっぽを終了せずに、端末の空き容量を増やしてください。次に何かを変更したときに、もう一度保存します。</dd>
                    <dt>「カードを開けませんでした」と表示された</dt>
                    <dd>何も削除されていません。<b>もう一度試す</b>をタップするか、端末を再起動してください。初期化や再インストールをすると、カードが消えてしまいます。</dd>
                    <dt>上限</dt>
                    <dd>声は30秒、動画は60秒、ひとつのてじゅんはカード50枚までです。名前とカードの文字は40文字、ページ名は30文字までです。カードは2,000枚、ページは100個、てじゅんは200個まで保存でき、名前とリストの容量は合計1.8 MBまでです。</dd>
                </dl>
            </section>

            <section id="privacy">
                <h2>プライバシー</h2>
                <p>いっぽにはアカウント、広告、利用状況の分析がなく、データを収集しません。カード、写真、動画、音声はお使いの端末だけに保存されます。インターネットを使うのは、ブラウザで開くヘルプだけです。</p>
                <p>カメラ、マイク、選んだ写真は、カードを作るためだけに使います。端末の外には何も送りません。作ったものを消すには、<b>データベースを初期化</b>を使うか、いっぽを削除します。このページは、スクリプト、Cookie、アクセス解析を使っていません。</p>
                <p class="notice">バックアップはなく、機種変更でもカードは引き継がれません。端末をなくしたり、いっぽを削除したりすると、カードも失われます。</p>
            </section>

            <section id="credits">
                <h2>クレジット</h2>
                <dl>
                    <dt>イラスト</dt>
                    <dd>オープンソースの絵文字・アイコンプロジェクト <a href="https://openmoji.org">OpenMoji</a> のイラストを、余白を切り取り、白い背景をつけて使っています。その画風で描いた初期カードの絵も含め、ライセンスは <a href="https://creativecommons.org/licenses/by-sa/4.0/">CC BY-SA 4.0</a> です。</dd>
                    <dt>イラストの名前と検索語</dt>
                    <dd>Emojibase。Unicode CLDR のデータをもとに Miles Johnson が制作、MIT License。</dd>
                    <dt>カードのフォント</dt>
                    <dd>M PLUS Rounded 1c。M+ Fonts Project 制作、SIL Open Font License 1.1。</dd>
                    <dt>アイコン</dt>
                    <dd>Ionicons。Ionic 制作、MIT License。</dd>
                </dl>
            </section>
        </main>
    </body>
</html>
