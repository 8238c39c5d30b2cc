import type { MachineAsset, StoreAsset } from '@pachinko-ledger/core/rules/catalog';
import { PREFECTURE_NAMES, PREFECTURES } from '@pachinko-ledger/core/rules/prefectures';
import { contextKeys, nameKeys } from '@pachinko-ledger/core/rules/search-keys';
import type { ListedMachine, ListedStore } from '@pachinko-ledger/core/schemas/catalog';

import type { Identified } from './assign-ids';
import type { Respell } from './respell';

// The marks that makers put before a title, which players leave out or swap for one another.
const KIND_PREFIX =
  /^(?:\s|(?:LB|PA|PF|eF|[LSPe])(?![A-Za-z])|A-SLOT\+|SLOT|スマスロ|すますろ|スマパチ|スマート沖スロ|すまーとおきすろ|[パぱ][チち](?:スロ|すろ|ンコ|んこ)|スロット|フィーバー|ふぃーばー|デジハネ)+/;

const kindWords = ({ name, gameType }: ListedMachine): string[] => {
  if (gameType === 'pachinko')
    return /^(e|スマパチ)/.test(name) ? ['e', 'スマパチ', 'パチンコ'] : ['パチンコ'];
  return [
    ...(/^(L|スマスロ|スマート)/.test(name) ? ['L', 'スマスロ'] : []),
    'パチスロ',
    'スロット',
  ];
};

export const machineAsset = (rows: Identified<ListedMachine>[], respell: Respell): MachineAsset =>
  rows
    .toSorted((a, b) => (b.releasedOn ?? '').localeCompare(a.releasedOn ?? ''))
    .map((row) => {
      const { id, name, gameType, maker, releasedOn, reading, aliases = [] } = row;
      const titles = respell(name, reading).map((text) => text.replace(KIND_PREFIX, '') || text);
      const keys =
        nameKeys([name, ...titles, ...aliases.flatMap((alias) => respell(alias))]) +
        contextKeys([...kindWords(row), ...(maker ? respell(maker) : [])]);

      return { id, name, gameType, maker, releasedOn, keys };
    });

export const storeAsset = (rows: Identified<ListedStore>[], respell: Respell): StoreAsset => {
  const cities = new Map<string, StoreAsset[number]>();
  const northToSouth = rows.toSorted(
    (a, b) => PREFECTURES.indexOf(a.prefecture) - PREFECTURES.indexOf(b.prefecture)
  );

  for (const { id, name, prefecture, city } of northToSouth) {
    const place = prefecture + city;
    const entry = cities.get(place) ?? {
      prefecture,
      city,
      keys: contextKeys([...respell(prefecture), ...respell(city), PREFECTURE_NAMES[prefecture]]),
      stores: [],
    };

    entry.stores.push([id, name, nameKeys(respell(name))]);
    cities.set(place, entry);
  }
  return [...cities.values()];
};
