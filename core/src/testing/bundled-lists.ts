import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { unpackStores, type MachineAsset } from '../rules/catalog';

export const DATA_FOLDER = fileURLToPath(new URL('../../../mobile/assets/data', import.meta.url));

export const readData = (file: string, folder = DATA_FOLDER) =>
  JSON.parse(readFileSync(`${folder}/${file}`, 'utf8'));

export const bundledMachines = (): MachineAsset => readData('machines.json');
export const bundledStores = () => unpackStores(readData('stores.json'));
