import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import BoomBox from 'lucide-react-native/icons/boom-box';
import Guitar from 'lucide-react-native/icons/guitar';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Zap from 'lucide-react-native/icons/zap';

export const genreThemes = {
  pop: {Icon: Star, gradient: ['#5C1744', '#96306A']},
  rock: {Icon: Zap, gradient: ['#3F0D0C', '#7C2419']},
  country: {Icon: Sunset, gradient: ['#57300F', '#8A5420']},
  hip_hop: {Icon: BoomBox, gradient: ['#341766', '#622C80']},
  rnb: {Icon: Heart, gradient: ['#5A122E', '#873146']},
  jazz: {Icon: Piano, gradient: ['#16276A', '#1F5C80']},
  folk: {Icon: Guitar, gradient: ['#2C3D16', '#56662B']},
  electronic: {Icon: AudioWaveform, gradient: ['#0A3D4A', '#146B75']},
  reggae: {Icon: TreePalm, gradient: ['#0C4230', '#2A7046']},
  blues: {Icon: Moon, gradient: ['#171C4A', '#38448A']},
  gospel: {Icon: Sun, gradient: ['#59420E', '#826822']},
  orchestral: {Icon: Music, gradient: ['#26263A', '#504C68']},
};
