export const LONG_NAME = 'Made-to-measure flat-knit tights with open toes, worn together with both arm sleeves';

/** Just under the limit of 1,000 characters. */
export const LONG_NOTE = 'Long day standing at the fair, and my calves were heavy by noon. '.repeat(15);
