import { writeFileSync } from 'node:fs';

import { collectLicenses } from '@/scripts/licenses/collectLicenses';

writeFileSync('assets/data/licenses.json', `${JSON.stringify(collectLicenses(), null, 2)}\n`);
