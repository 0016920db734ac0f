<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Habit Board preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 16px 48px;
        min-height: 100vh;
        margin: 0;
        background: light-dark(#d9d7d0, #2a2a2e);
        font: 15px/1.5 system-ui;
      }
      iframe {
        width: 390px;
        height: min(800px, 100vh - 56px);
        border: 10px solid #000;
        border-radius: 36px;
      }
      aside {
        width: 250px;
      }
      fieldset {
        padding: 0;
        border: 0;
      }
      label {
        display: block;
      }
    </style>
  </head>
  <body>
    <iframe title="Habit Board" src="/" allow="clipboard-write"></iframe>
    <aside>
      <h1>Habit Board</h1>
      <fieldset>
        <legend>Each choice keeps its own data</legend>
        <label><input type="radio" name="profile" value="empty" /> Start empty</label>
        <label><input type="radio" name="profile" value="demo" /> Demo habits</label>
      </fieldset>
      <p>Sign-in codes appear in the terminal. Drag a row sideways to change week.</p>
    </aside>
    <script>
      for (const input of document.querySelectorAll('[name=profile]')) {
        input.checked = input.value === (localStorage.previewProfile ?? 'empty');
        input.onchange = () => {
          localStorage.previewProfile = input.value;
          document.querySelector('iframe').src = '/';
        };
      }
    </script>
  </body>
</html>
