export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const MONTHLY_PRODUCT_ID = 'pro_monthly';
export const ANNUAL_PRODUCT_ID = 'pro_annual';
