<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Team Workflow Planner</title>
  </head>
  <body>
    <main id="phone"><div id="app"></div></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
