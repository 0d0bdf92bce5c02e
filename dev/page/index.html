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
            <section id="kiosk" class="kiosk" aria-label="Kiosk screen">
                <header>
                    <h1>Solemap <span id="kiosk-name"></span></h1>
                    <span id="connection" class="badge">Connecting</span>
                </header>
                <div class="kiosk-status">
                    <div role="status">
                        <p id="headline" class="headline"></p>
                        <p id="load" class="load" hidden></p>
                        <p id="instruction" class="instruction"></p>
                        <p id="offline-notice" class="instruction offline" hidden>
                            Offline: this kiosk cannot take a new lifter or a new load. Wait until
                            it is back before you scan.
                        </p>
                    </div>
                    <button id="unlink" type="button" hidden>Not you? Unlink</button>
                </div>
                <div class="kiosk-code">
                    <img id="qr-code" alt="Pairing QR code" width="200" height="200" />
                    <div id="code"></div>
                </div>
            </section>

            <form id="platform" class="card" aria-labelledby="platform-title">
                <header>
                    <h2 id="platform-title">Platform</h2>
                    <label class="switch"
                        ><input id="occupied" type="checkbox" role="switch" /> Someone is standing
                        on it</label
                    >
                    <label class="switch"
                        ><input id="network" type="checkbox" role="switch" checked /> Kiosk
                        network</label
                    >
                </header>
                <fieldset id="patterns" class="chips" aria-label="Where the load goes"></fieldset>
                <div class="controls">
                    <label class="field"
                        >Reps <input id="reps" type="number" min="1" max="200" value="5" required
                    /></label>
                    <button class="primary" type="submit">Lift a set</button>
                    <button id="standard-set" type="button">5 reps at 60 kg</button>
                    <span class="controls">
                        <select id="recordings" aria-label="Recording" hidden></select>
                        <button id="replay" type="button" hidden>Replay</button>
                        <button id="choose-file" type="button">Replay a file…</button>
                        <input id="file" type="file" accept=".json,application/json" hidden />
                    </span>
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
