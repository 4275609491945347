import {checklistEntry} from './checklistSlice';
import {guideTicksEntry} from './guideTicksSlice';
import {medicalEntry} from './medicalSlice';

export const kitEntries = {
  guideTicks: guideTicksEntry,
  checklist: checklistEntry,
  medical: medicalEntry,
};
