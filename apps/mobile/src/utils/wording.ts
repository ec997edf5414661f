import dayjs from 'dayjs';

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function dayOf(time: string): string {
  return dayjs(time).format('D MMM YYYY');
}

export function momentOf(time: string): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}
