import { ATTACHMENT_MEGABYTES, FREE_CAPS, type PaywallReason } from './utils/caps';

const reasons: Record<PaywallReason, string> = {
  documents: `You’ve reached the ${FREE_CAPS.documents} documents that Free holds.`,
  profiles: 'Free holds one profile. Pro has one for everyone you travel with.',
  standalonePlans: 'You’ve reached the one standalone plan that Free holds.',
  planSteps: `You’ve reached the ${FREE_CAPS.planSteps} steps that a Free plan holds.`,
  planAttachments: `You’ve reached the ${FREE_CAPS.planAttachments} attachments that a Free plan holds.`,
  attachmentSize: `This file is over Free’s ${ATTACHMENT_MEGABYTES.free} MB. Pro takes up to ${ATTACHMENT_MEGABYTES.pro} MB.`,
  readOnly: 'This is past the Free limits, so it is kept safe but read-only.',
  reminderTiming: 'Choosing when you’re reminded is part of Pro.',
  stayRules: 'Stay rules and day counts are part of Pro.',
  sharing: 'Emergency links are part of Pro.',
  keepChipRead: 'Keeping a chip read is part of Pro.',
  verifiedCard: 'Verified cards are part of Pro.',
};

export const strings = {
  pro: 'Pro',
  free: 'Free',
  title: 'Stampfold Pro',
  subscription: 'Subscription',
  subscriptionNote: 'See Pro, or restore a purchase',
  reasons,
  waysToMakeRoom: {
    documents: 'Deleting an old or replaced one makes room too.',
    standalonePlans: 'A done or archived one counts, and deleting it makes room too.',
  },
  pitch: 'For families, and for people who are often away.',
  thanks: 'You have Pro. Thank you for supporting Stampfold.',
  benefits: {
    documents: 'Unlimited documents',
    profiles: 'A profile for each person',
    reminders: 'Reminders on your own timing',
    stays: 'Stay rules, day counts and warnings',
    chip: 'Saved chip reads and verified cards',
    sharing: 'Emergency links and QR codes',
    plans: 'Unlimited plans, steps and attachments',
  },
  promise: 'With or without Pro, nothing you’ve saved is ever removed.',
  buy: 'Get Pro',
  seePro: 'See Pro',
  restore: 'Restore purchase',
  unavailable: 'Purchases aren’t available in this version yet.',
  unlocked: 'Pro is unlocked',
  notPro: 'The store has no Pro purchase for this account.',
  storeFailed: 'The store couldn’t be reached. Check your connection and try again.',
  readOnlyTitle: 'Read-only',
};
