export { DATE_ORDERS, type DateOrder } from './dates';
export { GRIP_SHAPE, importSurvey, type SurveyReport } from './grip-import';
export { readingsIdOf } from './grip-survey';
export { chooseOutline, type Shape } from './outline-choice';
export { REGISTER_SHAPE } from './register-cells';
export { importRegister } from './register-import';
export type { Listing, RegisterReport } from './register-preview';
export * from './table';
