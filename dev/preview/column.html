<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Lanterm preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      height: 100dvh;
      margin: 0;
    }
    iframe {
      width: 100%;
      height: 100%;
      margin: auto;
      border: 0;
    }
    @media (min-width: 600px) and (min-height: 500px) {
      iframe {
        width: 390px;
        max-height: 844px;
        border-radius: 24px;
        outline: 1px solid #8886;
      }
    }
  </style>
  <!-- In a frame, the app takes the column for its whole window. -->
  <iframe src="/app" title="Lanterm"></iframe>
</html>
