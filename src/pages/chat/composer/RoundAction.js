import { IconAction } from '../../../widgets/index.js';
import { ROUND_BUTTON_STYLE } from '../messages/VoicePlayer.js';

/** The composer's main action. */
export const RoundAction = props => (
  <IconAction size={20} color="inverseText" style={ROUND_BUTTON_STYLE} {...props} />
);
