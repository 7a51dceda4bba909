export const phoneScreenPrivacy = {};
