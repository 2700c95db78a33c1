import Cake from 'lucide-react-native/icons/cake';
import Flower from 'lucide-react-native/icons/flower-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

export const occasionThemes = {
  birthday: {Icon: Cake, gradient: ['#FF6F02', '#FF7E85']},
  graduation: {Icon: GraduationCap, gradient: ['#2B4BC8', '#5FB4E8']},
  anniversary: {Icon: Heart, gradient: ['#B8265A', '#F2798F']},
  memorial: {Icon: Flower, gradient: ['#434C78', '#A39BC8']},
  just_because: {Icon: Gift, gradient: ['#17806A', '#6CC98F']},
  free_idea: {Icon: Lightbulb, gradient: ['#6F35C4', '#D078DE']},
};
