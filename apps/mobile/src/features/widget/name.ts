export const WIDGET_NAME = 'Pager';
