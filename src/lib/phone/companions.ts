export const phoneCompanions = {};
