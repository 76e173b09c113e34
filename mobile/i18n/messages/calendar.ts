import { defineMessages } from '../define';

export const calendar = defineMessages(
  {
    weekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
    months: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
    am: 'am',
    pm: 'pm',
    today: 'Today',
  },
  {
    weekdays: 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت',
    months: 'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر',
    am: 'ص',
    pm: 'م',
    today: 'اليوم',
  },
);
