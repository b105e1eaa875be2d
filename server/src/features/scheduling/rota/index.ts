import type { Feature } from '../../../feature';
import { changeDay } from './change-days';
import { copyRota } from './copy-rota';
import { discardRotaDrafts } from './discard-rota-drafts';
import { getRota } from './get-rota';
import { listNamedShifts, setNamedShifts } from './named-shifts';
import { publishRota } from './publish-rota';
import { saveRotaDraft } from './save-rota-draft';

export const rotaFeature: Feature = {
  useCases: {
    getRota,
    changeDay,
    saveRotaDraft,
    copyRota,
    publishRota,
    discardRotaDrafts,
    listNamedShifts,
    setNamedShifts,
  },
};

export { readRota, rotaDayOf } from './get-rota';
export { splitRota, type PageWanted } from './read-page-of-rota';
