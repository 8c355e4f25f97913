pod 'PagerLedger', :path => '../modules/ringing/ledger'
