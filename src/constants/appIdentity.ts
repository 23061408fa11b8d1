export const APP_ID = 'app.sotto.keyboard';
export const APP_SCHEME = 'sotto';
export const PRO_PRODUCT_ID = 'sotto_pro';
