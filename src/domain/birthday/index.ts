export * from './birthDate';
export * from './nextBirthday';
export * from './person';
