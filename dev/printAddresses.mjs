console.log(`
  App preview   http://localhost:8081
  API           http://localhost:8080
  Console       http://localhost:5173/console/   (sign in as editor@moyna.test)
  Mail inbox    http://localhost:1080
`);
