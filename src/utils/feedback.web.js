// Browsers offer only a coarse buzz, and log an error for one before the page's first tap.

export function playThresholdFeedback() {}

export function playSwipeFeedback() {}

export function playSuccessFeedback() {}
