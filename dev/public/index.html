<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Habit Board preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: 'Loading the preview. The first build can take a minute.';
        margin: auto;
        padding: 32px;
        color: #888;
        font: 15px system-ui;
        text-align: center;
      }
      /* The element that measures the safe area: leave room for a status bar, as a phone does. */
      div[style*='safe-area-inset-top'] {
        padding-top: max(20px, env(safe-area-inset-top)) !important;
      }
      /* A phone draws neither scroll bars nor a focus ring inside a field. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web draws an old Material switch. These rules give it a phone's shape. */
      div:has(> [role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> [role='switch']) > div:first-child {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> [role='switch']) > div:nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background: #fff !important;
      }
      div:has(> [role='switch']:checked) > div:nth-child(2) {
        margin-left: -29px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A phone's message box keeps its focus after Send, whereas react-native-web calls `blur`.
      document.addEventListener('focusin', ({ target }) => {
        if (target.matches('textarea[enterkeyhint=send]')) target.blur = () => {};
      });
    </script>
  </body>
</html>
