import { defineResultsSlice } from './defineResultsSlice';

export const {
  slice: examResultsSlice,
  recordResult: recordExamResult,
  selectResults: selectExamResults,
} = defineResultsSlice('examResults');
