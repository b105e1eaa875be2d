import type { Feature } from '../../../feature';
import { changeDay } from './change-days';
import { copyRota } from './copy-rota';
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
    listNamedShifts,
    setNamedShifts,
  },
};

export { rotaDayOf } from './get-rota';
