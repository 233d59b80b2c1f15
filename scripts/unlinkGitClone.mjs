// During `npm install --global git+URL`, npm prepares its temporary clone with a
// second npm that inherits --global and so links the clone into the global folder.
// The package would be unpacked through that link and deleted with the clone.
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const {
  _PACOTE_NO_PREPARE_: preparedClones,
  npm_config_global: isGlobal,
  npm_package_name: name,
} = process.env;

if (preparedClones && isGlobal && name) {
  const root = execSync('npm root --global', { encoding: 'utf8' }).trim();
  const target = path.join(root, name);
  if (fs.realpathSync(target) === fs.realpathSync('.')) {
    fs.unlinkSync(target);
    fs.mkdirSync(target);
  }
}
