import type { Trilingual } from '../languages';

/** Every way one field can be wrong. Translations are model-written. */
export const FIELD_PROBLEMS = {
  required: {
    en: 'Fill this in.',
    id: 'Wajib diisi.',
    zh: '此项必填。',
  },
  invalid: {
    en: 'This is not a valid value.',
    id: 'Nilai ini tidak sah.',
    zh: '该值无效。',
  },
  wrong_type: {
    en: 'This must be of the type {{expected}}.',
    id: 'Nilai ini harus bertipe {{expected}}.',
    zh: '该值的类型必须是 {{expected}}。',
  },
  not_an_option: {
    en: 'Choose one of: {{options}}.',
    id: 'Pilih salah satu: {{options}}.',
    zh: '请从以下选项中选择：{{options}}。',
  },
  too_short: {
    en: 'Use at least {{min}} characters.',
    id: 'Gunakan sedikitnya {{min}} karakter.',
    zh: '至少需要 {{min}} 个字符。',
  },
  too_long: {
    en: 'Use at most {{max}} characters.',
    id: 'Gunakan paling banyak {{max}} karakter.',
    zh: '最多 {{max}} 个字符。',
  },
  too_few: {
    en: 'Add at least {{min}}.',
    id: 'Tambahkan sedikitnya {{min}}.',
    zh: '请至少添加 {{min}} 项。',
  },
  too_many: {
    en: 'Add at most {{max}}.',
    id: 'Tambahkan paling banyak {{max}}.',
    zh: '最多添加 {{max}} 项。',
  },
  too_small: {
    en: 'This must be at least {{min}}.',
    id: 'Nilai paling kecil {{min}}.',
    zh: '不能小于 {{min}}。',
  },
  not_above: {
    en: 'This must be greater than {{min}}.',
    id: 'Nilai harus lebih dari {{min}}.',
    zh: '必须大于 {{min}}。',
  },
  too_big: {
    en: 'This must be at most {{max}}.',
    id: 'Nilai paling besar {{max}}.',
    zh: '不能大于 {{max}}。',
  },
  bad_character: {
    en: '“{{character}}” is not allowed here.',
    id: '“{{character}}” tidak boleh dipakai di sini.',
    zh: '此处不能使用“{{character}}”。',
  },
  has_space: {
    en: 'A space is not allowed here.',
    id: 'Spasi tidak boleh dipakai di sini.',
    zh: '此处不能使用空格。',
  },
  unprintable_character: {
    en: '“{{character}}” cannot be printed on a label.',
    id: '“{{character}}” tidak dapat dicetak pada label.',
    zh: '“{{character}}”无法印在标签上。',
  },
  not_a_number: {
    en: 'Enter a number, such as 2.5.',
    id: 'Masukkan angka, misalnya 2,5.',
    zh: '请输入数字，例如 2.5。',
  },
  not_whole: {
    en: 'Enter a whole number.',
    id: 'Masukkan bilangan bulat.',
    zh: '请输入整数。',
  },
  ambiguous_number: {
    en: 'This could mean {{whole}} or {{fraction}}. Which is meant?',
    id: 'Ini bisa berarti {{whole}} atau {{fraction}}. Mana yang dimaksud?',
    zh: '这可能是 {{whole}}，也可能是 {{fraction}}，请确认。',
  },
  too_many_decimals: {
    en: 'Use at most {{max}} decimals.',
    id: 'Gunakan paling banyak {{max}} angka desimal.',
    zh: '最多保留 {{max}} 位小数。',
  },
  not_a_date: {
    en: 'Enter a date from 2000 to 2099 as YYYY-MM-DD.',
    id: 'Masukkan tanggal antara 2000 dan 2099 dengan format TTTT-BB-HH.',
    zh: '请按 YYYY-MM-DD 输入 2000 至 2099 年的日期。',
  },
  not_a_time: {
    en: 'Give a date and time with its offset, such as 2026-09-15T06:30:12+08:00.',
    id: 'Berikan tanggal dan waktu beserta zonanya, misalnya 2026-09-15T06:30:12+08:00.',
    zh: '请提供带时区的日期和时间，例如 2026-09-15T06:30:12+08:00。',
  },
  not_an_id: {
    en: 'This must be a record’s id, which is a UUID.',
    id: 'Nilai ini harus berupa id data, yaitu UUID.',
    zh: '该值必须是记录的 ID（UUID）。',
  },
  not_an_email: {
    en: 'Enter an email address.',
    id: 'Masukkan alamat email.',
    zh: '请输入邮箱地址。',
  },
  not_a_serial: {
    en: 'A serial looks like DUR-ST-20260915-A7K2-004-7Q3M9XKD-0001.',
    id: 'Nomor seri berbentuk seperti DUR-ST-20260915-A7K2-004-7Q3M9XKD-0001.',
    zh: '序列号的格式如 DUR-ST-20260915-A7K2-004-7Q3M9XKD-0001。',
  },
  not_a_country: {
    en: 'Use a two-letter country code, such as CN.',
    id: 'Gunakan kode negara dua huruf, misalnya CN.',
    zh: '请使用两位国家代码，例如 CN。',
  },
  not_a_coordinate: {
    en: 'Enter a coordinate, such as -0.8123 or 0°48\'44" S.',
    id: 'Masukkan koordinat, misalnya -0,8123 atau 0°48\'44" LS.',
    zh: '请输入坐标，例如 -0.8123 或 0°48\'44" S。',
  },
  wrong_axis: {
    en: 'Latitude takes N or S (LU, LS), and longitude E or W (BT, BB).',
    id: 'Lintang memakai LU atau LS, bujur memakai BT atau BB.',
    zh: '纬度用 N 或 S，经度用 E 或 W。',
  },
  container_format: {
    en: 'Use 4 letters, then 7 digits, such as CSQU3054383.',
    id: 'Gunakan 4 huruf lalu 7 angka, misalnya CSQU3054383.',
    zh: '请输入 4 个字母加 7 位数字，例如 CSQU3054383。',
  },
  repeated_lot: {
    en: 'This lot is listed twice.',
    id: 'Lot ini tercantum dua kali.',
    zh: '该批次重复出现。',
  },
  too_many_boxes: {
    en: 'A shipment holds at most {{max}} boxes.',
    id: 'Satu pengiriman paling banyak berisi {{max}} kotak.',
    zh: '每票货运最多 {{max}} 箱。',
  },
  weightless_boxes: {
    en: 'This is less than one gram a box.',
    id: 'Berat ini kurang dari satu gram per kotak.',
    zh: '每箱重量不足一克。',
  },
  wrong_password: {
    en: 'This is not your current password.',
    id: 'Ini bukan kata sandi Anda saat ini.',
    zh: '当前密码不正确。',
  },
  passwords_differ: {
    en: 'This differs from the new password.',
    id: 'Tidak sama dengan kata sandi baru.',
    zh: '与新密码不一致。',
  },
  same_password: {
    en: 'Choose a password that differs from the current one.',
    id: 'Pilih kata sandi yang berbeda dari yang sekarang.',
    zh: '新密码不能与当前密码相同。',
  },
} as const satisfies Record<string, Trilingual>;

export type FieldCode = keyof typeof FIELD_PROBLEMS;
