<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="strict-origin-when-cross-origin" />
    <title>Video player</title>
    <style>
      html,
      body,
      #player {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="player"></div>
    <script src="main.ts"></script>
    <script src="https://www.youtube.com/iframe_api" onerror="onIframeApiError()"></script>
  </body>
</html>
