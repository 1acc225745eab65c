export * from './nextBirthday';
export * from './person';
