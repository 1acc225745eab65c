export const birthdays = {};
