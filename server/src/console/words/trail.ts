/** Each audited action, as it reads between a person’s name and a record’s. */
export const DEEDS = {
  create: { en: 'created {{record}}', id: 'membuat {{record}}' },
  import: { en: 'imported {{record}}', id: 'mengimpor {{record}}' },
  edit: { en: 'changed {{record}}', id: 'mengubah {{record}}' },
  delete: { en: 'deleted {{record}}', id: 'menghapus {{record}}' },
  erase: { en: 'erased, on request, {{record}}', id: 'atas permintaan, menghapus {{record}}' },
  set_password: { en: 'set the password of', id: 'mengatur kata sandi' },
  sign_out: { en: 'ended every sign-in of', id: 'mengakhiri semua sesi' },
  announce: { en: 'announced {{record}}', id: 'mendaftarkan {{record}}' },
  upload: { en: 'uploaded {{record}}', id: 'mengunggah {{record}}' },
  submit: { en: 'submitted {{record}}', id: 'mengajukan {{record}}' },
  decide: { en: 'decided on {{record}}', id: 'memutuskan QC {{record}}' },
  issue: { en: 'issued labels for', id: 'menerbitkan label untuk' },
  hold: { en: 'placed a hold on', id: 'menahan' },
  lift: { en: 'lifted the hold on', id: 'mencabut penahanan' },
};

export const RECORDS = {
  users: { en: 'the account', id: 'akun' },
  orchards: { en: 'the orchard', id: 'kebun' },
  lots: { en: 'the lot', id: 'lot' },
  photos: { en: 'a photo of', id: 'foto lot' },
  packing_houses: { en: 'the packing house', id: 'rumah kemas' },
  shipments: { en: 'the shipment', id: 'pengiriman' },
  deletion_requests: { en: 'a deletion request for', id: 'permintaan hapus data untuk' },
};

/** In the order that they are shown. */
export const FIELDS = {
  fullName: { en: 'Full name', id: 'Nama lengkap' },
  email: { en: 'Email', id: 'Email' },
  role: { en: 'Role', id: 'Peran' },
  regionCode: { en: 'Province', id: 'Provinsi' },
  active: { en: 'Status', id: 'Status' },
  name: { en: 'Name', id: 'Nama' },
  gaccRegNo: { en: 'GACC number', id: 'Nomor GACC' },
  commodity: { en: 'Commodity', id: 'Komoditas' },
  commodityOther: { en: 'Other commodity', id: 'Komoditas lain' },
  areaHa: { en: 'Area (ha)', id: 'Luas (ha)' },
  ownerName: { en: 'Owner name', id: 'Nama pemilik' },
  ownerIdNo: { en: 'Owner ID number', id: 'NIK pemilik' },
  regNo: { en: 'Registration number', id: 'Nomor registrasi' },
  addressText: { en: 'Address', id: 'Alamat' },
  contactName: { en: 'Contact name', id: 'Nama kontak' },
  lat: { en: 'Latitude', id: 'Lintang' },
  lng: { en: 'Longitude', id: 'Bujur' },
  accuracyM: { en: 'Accuracy (m)', id: 'Akurasi (m)' },
  locationSource: { en: 'Location set by', id: 'Sumber lokasi' },
  lotCode: { en: 'Lot code', id: 'Kode lot' },
  orchardId: { en: 'Orchard', id: 'Kebun' },
  harvestDate: { en: 'Harvest date', id: 'Tanggal panen' },
  estWeightKg: { en: 'Estimated weight (kg)', id: 'Perkiraan berat (kg)' },
  notes: { en: 'Notes', id: 'Catatan' },
  packingHouseId: { en: 'Packing house', id: 'Rumah kemas' },
  buyerName: { en: 'Buyer', id: 'Pembeli' },
  buyerCountry: { en: 'Buyer’s country', id: 'Negara pembeli' },
  destPort: { en: 'Destination port', id: 'Pelabuhan tujuan' },
  containerNo: { en: 'Container number', id: 'Nomor kontainer' },
  sealNo: { en: 'Seal number', id: 'Nomor segel' },
  plannedShipDate: { en: 'Planned ship date', id: 'Rencana tanggal kirim' },
  lots: { en: 'Lots', id: 'Lot' },
  qcStatus: { en: 'QC status', id: 'Status QC' },
  qcReason: { en: 'QC reason', id: 'Alasan QC' },
  boxesPerLabel: { en: 'Boxes a label', id: 'Kotak per label' },
  firstNumber: { en: 'First label number', id: 'Nomor label pertama' },
  labelCount: { en: 'Labels', id: 'Jumlah label' },
  targetKind: { en: 'Kind of record', id: 'Jenis data' },
  reason: { en: 'Reason', id: 'Alasan' },
};

export const VALUES = {
  active: {
    true: { en: 'Active', id: 'Aktif' },
    false: { en: 'Deactivated', id: 'Nonaktif' },
  },
  locationSource: {
    gps: { en: 'GPS', id: 'GPS' },
    manual: { en: 'Hand', id: 'Manual' },
  },
  qcStatus: {
    draft: { en: 'Draft', id: 'Draf' },
    submitted: { en: 'Submitted', id: 'Diajukan' },
    passed: { en: 'Passed', id: 'Lulus' },
    failed: { en: 'Failed', id: 'Tidak lulus' },
    returned: { en: 'Returned', id: 'Dikembalikan' },
  },
  targetKind: {
    orchard: { en: 'Orchard', id: 'Kebun' },
    packing_house: { en: 'Packing house', id: 'Rumah kemas' },
    lot: { en: 'Lot', id: 'Lot' },
    shipment: { en: 'Shipment', id: 'Pengiriman' },
  },
};

export const LOAD = {
  en: '{{lotCode}}: {{boxes}} boxes, {{netWeightKg}} kg',
  id: '{{lotCode}}: {{boxes}} kotak, {{netWeightKg}} kg',
};
