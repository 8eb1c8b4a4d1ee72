import {
  createScriptedVideoCall,
  type ScriptedVideoCall,
} from '../../dev/services/scriptedVideoCall';

export function createTestCallServices(): { videoCall: ScriptedVideoCall } {
  return { videoCall: createScriptedVideoCall() };
}
