<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Lanterm</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      font-family: system-ui, sans-serif;
    }
    .screen {
      position: fixed;
      inset: 0;
      display: flex;
      flex-direction: column;
    }
    /* A phone's multiline field grows with its text. */
    textarea {
      field-sizing: content;
    }
    dialog {
      width: 240px;
      border: 0;
      border-radius: 16px;
      text-align: center;
      overflow-wrap: anywhere;
    }
    dialog::backdrop {
      background: #0008;
    }
    dialog form {
      display: flex;
      gap: 8px;
    }
    dialog button {
      flex: 1;
      min-height: 44px;
      border: 0;
      border-radius: 22px;
      font: inherit;
    }
  </style>
  <div id="root">Bundling the app…</div>
  <script defer src="/dev/preview/main.bundle?platform=web&dev=true"></script>
</html>
