import { LINK_PROFILES, startThrottlingProxy } from './throttlingProxy';

startThrottlingProxy({ port: 8082, targetPort: 8080, profile: LINK_PROFILES['2g'] }).then(
  ({ url }) => console.log(`The API over 2G: ${url}`),
);
