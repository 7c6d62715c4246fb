export const SAVE_FAILED_MESSAGE = 'Could not save, please try again';
export const NOT_RECORDED = 'not recorded';
export const NOT_MEASURED = 'not measured';
