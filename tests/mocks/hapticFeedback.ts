export const hapticFeedback = {triggeredTypes: []};

beforeEach(() => {
  hapticFeedback.triggeredTypes = [];
});

export const trigger = type => {
  hapticFeedback.triggeredTypes.push(type);
};
