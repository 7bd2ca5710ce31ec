import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Exports the browser preview to dev/dist with the default API address, which openPreview intercepts. */
export const exportPreview = ({ stdio }) => {
  execFileSync('npm', ['run', 'export', '--workspace', 'dev'], {
    cwd: path.join(__dirname, '../..'),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: undefined,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
    },
    stdio,
  });
};
