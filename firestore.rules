rules_version = '2';

// Whatever is not allowed here is denied. No rule allows a delete, or a write
// to organisations, people, projects or memberships: those are the server's.
// The limits repeat the schemas in domain/, and test/rules holds both together.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function caller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isCallersOrganisation(organisationId) {
      return caller().organisationId == organisationId;
    }

    function isActivePerson() {
      return caller().active == true;
    }

    function isInActiveOrganisation() {
      return get(/databases/$(database)/documents/organisations/$(caller().organisationId)).data.status == 'active';
    }

    function isOrganisationLead() {
      return caller().role == 'lead';
    }

    function isMember(projectId) {
      return exists(/databases/$(database)/documents/projects/$(projectId)/members/$(request.auth.uid));
    }

    function hasAccess(projectId) {
      return isActivePerson() && isInActiveOrganisation() && isMember(projectId);
    }

    // What is being written

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]+') && value.size() <= 64;
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isNumberIn(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isWholeNumberIn(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCondition(value) {
      return value in ['good', 'fair', 'poor'];
    }

    function isLightSource(value) {
      return value in ['LED', 'HPS', 'MH', 'fluorescent', 'other'];
    }

    function isPole(pole) {
      return pole.keys().hasOnly(['number', 'material', 'heightM', 'armLengthM', 'condition'])
        && isOptionalText(pole.get('number', null), 40)
        && pole.material in [null, 'steel', 'concrete', 'aluminium', 'wood', 'composite', 'other']
        && (pole.heightM == null || isNumberIn(pole.heightM, 2, 30))
        && (pole.armLengthM == null || isNumberIn(pole.armLengthM, 0, 20))
        && (pole.condition == null || isCondition(pole.condition));
    }

    function isLuminaire(luminaire) {
      return luminaire.keys().hasOnly(['type', 'lightSource', 'powerW', 'count'])
        && isOptionalText(luminaire.type, 80)
        && (luminaire.lightSource == null || isLightSource(luminaire.lightSource))
        && (luminaire.powerW == null || isWholeNumberIn(luminaire.powerW, 1, 2000))
        && (luminaire.count == null || isWholeNumberIn(luminaire.count, 1, 8));
    }

    function hasRightStatus(point) {
      let needed = [point.address, point.pole.heightM, point.luminaire.lightSource, point.luminaire.powerW, point.circuitId];
      return point.status == (needed.hasAny([null, '']) ? 'draft' : 'complete');
    }

    function hasOnlyFields(fields) {
      return request.resource.data.keys().hasOnly(fields.concat(['projectId', 'ownerId', 'updatedBy', 'updatedAt']));
    }

    function isUnchanged(field) {
      return resource == null || request.resource.data[field] == resource.data[field];
    }

    function isLeftToServer(field, valueWhenNew) {
      return request.resource.data[field] == (resource == null ? valueWhenNew : resource.data[field]);
    }

    function isOwner() {
      return isCaller(request.resource.data.ownerId) && isUnchanged('ownerId');
    }

    function isStamped(projectId) {
      return request.resource.data.projectId == projectId
        && request.resource.data.updatedBy == request.auth.uid
        && request.resource.data.updatedAt == request.time;
    }

    function isKept(record) {
      return !('deleting' in record);
    }

    // People who may not work still read these two, so the app can say why.

    match /organisations/{organisationId} {
      allow get: if isCallersOrganisation(organisationId);
    }

    match /users/{userId} {
      allow get: if isCaller(userId);
      allow read: if isOrganisationLead() && isActivePerson() && isInActiveOrganisation()
        && isCallersOrganisation(resource.data.organisationId);
    }

    match /{anyProject=**}/members/{userId} {
      allow list: if isCaller(resource.data.userId);
    }

    match /projects/{projectId} {
      allow get: if hasAccess(projectId);

      function record(kind, id) {
        return get(/databases/$(database)/documents/projects/$(projectId)/$(kind)/$(id)).data;
      }

      function isProjectType(type) {
        return get(/databases/$(database)/documents/projects/$(projectId)).data.type == type;
      }

      function isReferenceTo(kind, id) {
        return isId(id) && isKept(record(kind, id));
      }

      function hasParent(field, kind) {
        return isUnchanged(field) && isReferenceTo(kind, request.resource.data[field]);
      }

      function isOwnersWrite(id) {
        return hasAccess(projectId) && isOwner() && isId(id) && isStamped(projectId)
          && (resource == null || isKept(resource.data));
      }

      function isStation(station) {
        return hasOnlyFields(['name', 'code'])
          && isText(station.name, 80)
          && isOptionalText(station.code, 40);
      }

      function isCabinet(cabinet) {
        return hasOnlyFields(['stationId', 'name'])
          && hasParent('stationId', 'stations')
          && isText(cabinet.name, 80);
      }

      function isCircuit(circuit) {
        return hasOnlyFields(['cabinetId', 'name', 'phase'])
          && hasParent('cabinetId', 'cabinets')
          && isText(circuit.name, 80)
          && circuit.phase in [null, 'L1', 'L2', 'L3', '3P'];
      }

      function isTemplate(template) {
        return hasOnlyFields(['name', 'pole', 'luminaire'])
          && isProjectType('street')
          && isText(template.name, 80)
          && isPole(template.pole)
          && template.pole.get('number', null) == null
          && isLuminaire(template.luminaire);
      }

      function hasSoundPowerConnection(point) {
        return (point.stationId == null || isReferenceTo('stations', point.stationId))
          && (point.cabinetId == null || (isReferenceTo('cabinets', point.cabinetId)
            && record('cabinets', point.cabinetId).stationId == point.stationId))
          && (point.circuitId == null || (isReferenceTo('circuits', point.circuitId)
            && record('circuits', point.circuitId).cabinetId == point.cabinetId));
      }

      function isPoint(point) {
        return hasOnlyFields(['lat', 'lng', 'locationSource', 'gpsAccuracyM', 'address', 'pole', 'luminaire',
            'stationId', 'cabinetId', 'circuitId', 'photoKey', 'notes', 'status'])
          && isProjectType('street')
          && isNumberIn(point.lat, -90, 90)
          && isNumberIn(point.lng, -180, 180)
          && point.locationSource in ['gps', 'map', 'address']
          && (point.gpsAccuracyM == null || isNumberIn(point.gpsAccuracyM, 0, 1000000))
          && isOptionalText(point.address, 200)
          && isPole(point.pole)
          && isLuminaire(point.luminaire)
          && hasSoundPowerConnection(point)
          && isLeftToServer('photoKey', null)
          && isOptionalText(point.notes, 2000)
          && hasRightStatus(point);
      }

      function isBuilding(building) {
        return hasOnlyFields(['name', 'address'])
          && isProjectType('office')
          && isText(building.name, 80)
          && isOptionalText(building.address, 200);
      }

      function isFloor(floor) {
        return hasOnlyFields(['buildingId', 'level', 'name'])
          && hasParent('buildingId', 'buildings')
          && isWholeNumberIn(floor.level, -20, 200)
          && isText(floor.name, 80);
      }

      function isRoom(room) {
        return hasOnlyFields(['floorId', 'name', 'areaM2', 'photoCount'])
          && hasParent('floorId', 'floors')
          && isText(room.name, 80)
          && (room.areaM2 == null || isNumberIn(room.areaM2, 0.1, 100000))
          && isLeftToServer('photoCount', 0);
      }

      function isLamp(lamp) {
        return hasOnlyFields(['roomId', 'type', 'lightSource', 'powerW', 'quantity', 'mounting', 'condition', 'stationId'])
          && hasParent('roomId', 'rooms')
          && isText(lamp.type, 80)
          && isLightSource(lamp.lightSource)
          && isWholeNumberIn(lamp.powerW, 1, 2000)
          && isWholeNumberIn(lamp.quantity, 1, 10000)
          && lamp.mounting in ['ceiling', 'wall', 'pendant', 'recessed', 'other']
          && isCondition(lamp.condition)
          && (lamp.stationId == null || isReferenceTo('stations', lamp.stationId));
      }

      function isUploadReport(photo) {
        return photo.diff(resource.data).affectedKeys().hasOnly(['uploadState', 'progress', 'updatedAt'])
          && photo.uploadState in ['pending', 'uploading', 'uploaded', 'failed']
          && photo.progress in [0, 1]
          && photo.updatedAt in [resource.data.updatedAt, request.time];
      }

      function isUploadedForGood() {
        return resource.data.uploadState != 'uploaded'
          || (isUnchanged('uploadState') && isUnchanged('progress'));
      }

      match /members/{userId} {
        allow get: if isCaller(userId);
        allow read: if hasAccess(projectId);
      }

      function isRecordKind(kind) {
        return kind in ['stations', 'cabinets', 'circuits', 'templates', 'points',
          'buildings', 'floors', 'rooms', 'lamps', 'photos', 'deletedPoints'];
      }

      match /{kind}/{id} {
        allow read: if isRecordKind(kind) && hasAccess(projectId);
      }

      match /stations/{id} {
        allow create, update: if isOwnersWrite(id) && isStation(request.resource.data);
      }

      match /cabinets/{id} {
        allow create, update: if isOwnersWrite(id) && isCabinet(request.resource.data);
      }

      match /circuits/{id} {
        allow create, update: if isOwnersWrite(id) && isCircuit(request.resource.data);
      }

      match /templates/{id} {
        allow create, update: if isOwnersWrite(id) && isTemplate(request.resource.data);
      }

      match /points/{id} {
        allow create, update: if isOwnersWrite(id) && isPoint(request.resource.data);
      }

      match /buildings/{id} {
        allow create, update: if isOwnersWrite(id) && isBuilding(request.resource.data);
      }

      match /floors/{id} {
        allow create, update: if isOwnersWrite(id) && isFloor(request.resource.data);
      }

      match /rooms/{id} {
        allow create, update: if isOwnersWrite(id) && isRoom(request.resource.data);
      }

      match /lamps/{id} {
        allow create, update: if isOwnersWrite(id) && isLamp(request.resource.data);
      }

      // The server creates a photo's record, so that a room never overfills.
      match /photos/{id} {
        allow update: if hasAccess(projectId) && isOwner()
          && isUploadReport(request.resource.data) && isUploadedForGood();
      }
    }
  }
}
