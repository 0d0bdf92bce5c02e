<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Solemap development</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/assets/styles.css" />
        <script type="module" src="/dev/assets/main.js"></script>
    </head>
    <body>
        <section class="phone" aria-label="Phone">
            <iframe
                id="app"
                title="Solemap app"
                allow="camera; clipboard-write; screen-wake-lock"
            ></iframe>
            <p id="app-status">Building the app. The first start takes longest.</p>
        </section>

        <main>
            <iframe id="kiosk" class="kiosk" title="Kiosk screen" src="/dev/screen/en/"></iframe>
            <header>
                <h1>Solemap <span id="kiosk-name"></span></h1>
                <label class="switch"
                    ><input id="network" type="checkbox" role="switch" checked /> Kiosk
                    network</label
                >
                <select id="language" aria-label="Kiosk language"></select>
                <div id="code"></div>
            </header>

            <form id="platform" class="card" aria-labelledby="platform-title">
                <header>
                    <h2 id="platform-title">Platform</h2>
                    <label class="switch"
                        ><input id="occupied" type="checkbox" role="switch" /> Someone is standing
                        on it</label
                    >
                </header>
                <fieldset id="patterns" class="chips" aria-label="Where the load goes"></fieldset>
                <div class="controls">
                    <label class="field"
                        >Reps <input id="reps" type="number" min="1" max="50" value="5" required
                    /></label>
                    <button id="lift" class="primary" type="submit">Lift a set</button>
                    <select id="streams" aria-label="Stream" hidden></select>
                    <button id="play-stream" type="button" hidden>Play</button>
                </div>
                <div class="controls">
                    <span class="hint">Post a finished set</span>
                    <button id="standard-set" type="button">5 reps at 60 kg</button>

                    <select id="recordings" aria-label="Recording" hidden></select>
                    <button id="replay" type="button" hidden>Replay</button>
                    <button id="choose-file" type="button">Replay a file…</button>
                    <input id="file" type="file" accept=".json,application/json" hidden />
                </div>
                <p id="error" class="error" role="alert"></p>
            </form>

            <div class="columns">
                <section class="card">
                    <h2>Uploads</h2>
                    <ul
                        id="uploads"
                        class="rows"
                        tabindex="0"
                        aria-label="Uploads"
                        data-empty="Link the phone, then lift a set."
                    ></ul>
                </section>
                <section class="card">
                    <h2>Demo account</h2>
                    <div id="demo-login" class="credentials"></div>
                    <p id="storage" class="hint"></p>
                </section>
                <section class="card">
                    <h2>Mailbox</h2>
                    <ul
                        id="mails"
                        class="rows"
                        tabindex="0"
                        aria-label="Mail"
                        data-empty="Password reset codes arrive here."
                    ></ul>
                </section>
            </div>
        </main>
    </body>
</html>
